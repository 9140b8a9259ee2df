import { createMemoryStore } from '../../../dev/fakes/keyValueStore';
import { DEFAULT_PREFERENCES, readPreferences, writePreferences } from './preferenceStorage';

it('keeps earlier preferences when another one is written', async () => {
  const store = createMemoryStore();
  await writePreferences(store, { theme: 'dark', language: 'en' });
  await writePreferences(store, { isSoundOn: false });
  expect(await readPreferences(store)).toEqual({ theme: 'dark', language: 'en', isSoundOn: false });
});

it('reads absent and unrecognised values as the defaults', async () => {
  const store = createMemoryStore();
  await store.setMany({ theme: 'sepia', language: 'xx' });
  expect(await readPreferences(store)).toEqual(DEFAULT_PREFERENCES);
});
