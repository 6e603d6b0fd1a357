const mockPlayer = { setups: 0, inBackground: false, queue: [], playing: false, repeat: 'off' };

jest.mock('@/device/recordings', () => ({ RECORDINGS: { cat: 1, music: 2, music_cat: 3 } }));
jest.mock('react-native-track-player', () => {
  const whenReady = (act) => async (value) => {
    if (mockPlayer.setups === 0) throw new Error('player_not_initialized');
    act(value);
  };
  return {
    __esModule: true,
    AppKilledPlaybackBehavior: {},
    Capability: {},
    IOSCategoryOptions: {},
    RepeatMode: { Track: 'track' },
    default: {
      registerPlaybackService: () => undefined,
      async setupPlayer() {
        if (mockPlayer.setups > 0) throw new Error('player_already_initialized');
        if (mockPlayer.inBackground) throw new Error('android_cannot_setup_player_in_background');
        mockPlayer.setups += 1;
      },
      updateOptions: whenReady(() => undefined),
      reset: whenReady(() => Object.assign(mockPlayer, { queue: [], playing: false })),
      add: whenReady(({ url }) => mockPlayer.queue.push(url)),
      setRepeatMode: whenReady((repeat) => (mockPlayer.repeat = repeat)),
      play: whenReady(() => (mockPlayer.playing = true)),
    },
  };
});

test('the player is made once, by the first sound, and ends on the last choice', async () => {
  const { playLoop } = require('@/device/audio');
  const play = (mix) => playLoop({ mix, title: mix });
  await playLoop(null);
  expect(mockPlayer.setups).toBe(0);

  mockPlayer.inBackground = true;
  await expect(play('cat')).rejects.toThrow('background');
  mockPlayer.inBackground = false;
  await play('cat');
  await Promise.all([play('music'), playLoop(null), play('music_cat')]);
  expect(mockPlayer).toMatchObject({ setups: 1, queue: [3], playing: true, repeat: 'track' });

  await Promise.all([play('cat'), playLoop(null)]);
  expect(mockPlayer).toMatchObject({ queue: [], playing: false });
});
