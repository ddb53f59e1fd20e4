// partysocket constructs a MessageEvent for each frame. React Native defines only Event globally.
globalThis.MessageEvent ??= class MessageEvent extends Event {
  constructor(type, { data }) {
    super(type);
    this.data = data;
  }
};
