module.exports = {
  dependencies: {
    // iOS reads QR codes by itself, so Google's ML Kit stays out of that build.
    'react-native-vision-camera-barcode-scanner': { platforms: { ios: null } },
  },
};
