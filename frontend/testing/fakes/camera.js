jest.mock('expo-camera', () => {
  const { useEffect, useImperativeHandle } = require('react');
  const { fakeImage, pickerResult } = require('../images');
  const granted = async () => ({ granted: true });

  function CameraView({ ref, onCameraReady }) {
    useImperativeHandle(ref, () => ({
      takePictureAsync: async () =>
        pickerResult([{ name: 'camera.jpg', bytes: fakeImage() }]).assets[0],
    }));
    // eslint-disable-next-line react-hooks/exhaustive-deps -- a camera starts once
    useEffect(() => void onCameraReady(), []);
    return null;
  }

  return {
    CameraView,
    Camera: {
      requestCameraPermissionsAsync: jest.fn(granted),
      getCameraPermissionsAsync: jest.fn(granted),
    },
  };
});
