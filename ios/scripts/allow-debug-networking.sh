#!/bin/bash
# Only a debug build may use cleartext HTTP, to reach Metro and the Firebase emulators.
set -e

if [[ $CONFIGURATION == Debug ]]; then
  plutil -replace NSAppTransportSecurity.NSAllowsLocalNetworking -bool YES "$TARGET_BUILD_DIR/$INFOPLIST_PATH"
fi
