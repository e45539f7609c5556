import AsyncStorage from '@react-native-async-storage/async-storage';
import { createSnapshotCache } from './snapshotCache';

async function loadCache(userId = 'maya') {
  const cache = createSnapshotCache();
  await cache.loadSnapshots(userId);
  return cache;
}

describe('snapshotCache', () => {
  it('restores a snapshot after a restart', async () => {
    (await loadCache()).writeSnapshot('home', { unreadCount: 2 });

    const cache = await loadCache();

    expect(cache.readSnapshot('home')).toEqual({ unreadCount: 2 });
  });

  it('deletes the rows of the previous user on load', async () => {
    (await loadCache('maya')).writeSnapshot('home', { unreadCount: 2 });

    await loadCache('sam');

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });

  it('discards only the corrupt row', async () => {
    const previousCache = await loadCache();
    previousCache.writeSnapshot('home', { unreadCount: 2 });
    previousCache.writeSnapshot('feed', { items: [] });
    const [homeKey] = await AsyncStorage.getAllKeys();
    await AsyncStorage.setItem(homeKey, '{"savedAt":1,"da');

    const cache = await loadCache();

    expect([cache.readSnapshot('home'), cache.readSnapshot('feed')]).toEqual([undefined, { items: [] }]);
  });

  it('evicts the oldest row past the total size limit', async () => {
    const cache = await loadCache();
    const keys = ['a', 'b', 'c', 'd', 'e', 'f', 'g'];

    keys.forEach((key) => cache.writeSnapshot(key, { text: 'x'.repeat(190_000) }));

    expect(keys.filter(cache.readSnapshot)).toEqual(keys.slice(1));
  });

  it('ignores a write after it has been cleared', async () => {
    const cache = await loadCache();
    await cache.clearSnapshots();

    cache.writeSnapshot('home', { unreadCount: 2 });

    expect(await AsyncStorage.getAllKeys()).toEqual([]);
  });
});
