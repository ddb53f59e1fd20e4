export default {
  FEED_NOT_CONFIGURED: 409,
};
