import {Platform} from 'react-native';

// The Jest preset runs as iOS. Libraries read the platform as they load, so import this file first.
Platform.OS = 'android';
