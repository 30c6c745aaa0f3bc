#!/bin/bash
# Writes the sources that are not committed: the map page and, for a release, the settings.
set -e
source "$REACT_NATIVE_PATH/scripts/xcode/with-environment.sh"
cd "$SRCROOT/.."

"$NODE_BINARY" --import tsx scripts/native/prepareAssets.ts

if [[ $CONFIGURATION == Release ]]; then
  "$NODE_BINARY" --import tsx scripts/native/prepareReleaseSettings.ts

  # Xcode reads the xcconfig before this phase, so the entitlements could name a previous host.
  if ! grep -qxF "GILOG_WEB_HOST = $GILOG_WEB_HOST" generated/ios/Settings.xcconfig; then
    echo "error: GILOG_WEB_HOST ($GILOG_WEB_HOST) has been updated from GILOG_WEB_URL. Build again." >&2
    exit 1
  fi
fi
