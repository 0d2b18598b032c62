import type { Tabs } from './device-parts';
import { storageName } from './storage-name';

const channels = new Map<string, BroadcastChannel>();

// A channel doesn't hear itself, so each tab speaks and listens on one object.
function channelNamed(name: string): BroadcastChannel {
  const channel = channels.get(name) ?? new BroadcastChannel(storageName(name));
  channels.set(name, channel);
  return channel;
}

export const tabs: Tabs = {
  exclusively: async (name, task) =>
    navigator.locks.request(storageName(name), task),
  announce: (name, news) => channelNamed(name).postMessage(news),
  listen<News>(name: string, listener: (news: News) => void) {
    const hear = ({ data }: MessageEvent<News>): void => listener(data);
    channelNamed(name).addEventListener('message', hear);
    return () => channelNamed(name).removeEventListener('message', hear);
  },
};
