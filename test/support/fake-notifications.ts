/** An in-memory SystemNotifications. */
export class FakeNotifications {
  permission = 'granted';
  /** The permission after the user answers the system's prompt. */
  promptResult = 'granted';
  channels = [];
  /** The notifications now in the tray, by id. */
  tray = new Map();
  /** Every notification that was presented, in order. */
  presented = [];
  badgeCount = 0;

  private lastTapData;
  private tapListeners = new Set();

  async getPermission() {
    return this.permission;
  }

  async requestPermission() {
    if (this.channels.length === 0) throw new Error('Android shows no prompt without a channel');
    this.permission = this.promptResult;
    return this.permission;
  }

  async setChannels(channels) {
    this.channels = channels;
  }

  async present(notification) {
    if (this.permission !== 'granted') throw new Error(`permission=${this.permission}`);
    this.tray.set(notification.id, notification);
    this.presented.push(notification);
  }

  async getPresentedIds() {
    return [...this.tray.keys()];
  }

  async dismiss(id) {
    this.tray.delete(id);
  }

  async dismissAll() {
    this.tray.clear();
  }

  async setBadgeCount(count) {
    this.badgeCount = count;
  }

  getLastTapData() {
    return this.lastTapData;
  }

  clearLastTap() {
    this.lastTapData = undefined;
  }

  subscribeToTaps(listener) {
    this.tapListeners.add(listener);
    return () => this.tapListeners.delete(listener);
  }

  /** Acts as the user tapping `notification`. */
  tap(notification) {
    this.tray.delete(notification.id);
    this.lastTapData = notification.data;
    for (const listener of this.tapListeners) listener();
  }
}
