import { mediaPicker } from '@majung/mobile/device/mediaPicker.js';

export const browserMediaPicker = {
  convertToJpeg: mediaPicker.convertToJpeg,

  async pickMedia(options) {
    const assets = await mediaPicker.pickMedia(options);
    // In a browser, expo-image-picker reports a duration in seconds.
    return assets.map((asset) => ({
      ...asset,
      durationMs: asset.durationMs && asset.durationMs * 1000,
    }));
  },

  async createVideoPoster(uri) {
    const video = Object.assign(document.createElement('video'), { src: uri, currentTime: 0.01 });
    await new Promise((resolve, reject) => {
      video.addEventListener('seeked', resolve);
      video.addEventListener('error', reject);
    });
    const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
    canvas.getContext('2d').drawImage(video, 0, 0);
    return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg' }));
  },
};
