// Expo's command line, kept off the network and free of any account, on every shell.
process.env.EXPO_OFFLINE = '1';
process.env.EXPO_NO_TELEMETRY = '1';
require('expo/bin/cli');
