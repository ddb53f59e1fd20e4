/** The part of a scenario in which a form's photo field is refused the photo library. */
export const PHOTOS_DENIED = {
  state: 'denied',
  conditions: { photoPermission: 'denied' },
  async prepareScreen(app) {
    await app.pressControl(app.t('media.addPhotos'));
    await app.page.getByText(app.t('media.permissionDenied')).scrollIntoViewIfNeeded();
  },
};
