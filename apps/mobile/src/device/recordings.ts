/** By mix name. Metro finds an asset only through a literal `require`. */
export const RECORDINGS: Record<string, number> = {
  cat: require('../../assets/sounds/cat.mp3'),
  cat_clock: require('../../assets/sounds/cat_clock.mp3'),
  cat_fireplace: require('../../assets/sounds/cat_fireplace.mp3'),
  cat_fireplace_clock: require('../../assets/sounds/cat_fireplace_clock.mp3'),
  clock: require('../../assets/sounds/clock.mp3'),
  fireplace: require('../../assets/sounds/fireplace.mp3'),
  fireplace_clock: require('../../assets/sounds/fireplace_clock.mp3'),
  music: require('../../assets/sounds/music.mp3'),
  music_cat: require('../../assets/sounds/music_cat.mp3'),
  music_cat_clock: require('../../assets/sounds/music_cat_clock.mp3'),
  music_cat_fireplace: require('../../assets/sounds/music_cat_fireplace.mp3'),
  music_cat_fireplace_clock: require('../../assets/sounds/music_cat_fireplace_clock.mp3'),
  music_clock: require('../../assets/sounds/music_clock.mp3'),
  music_fireplace: require('../../assets/sounds/music_fireplace.mp3'),
  music_fireplace_clock: require('../../assets/sounds/music_fireplace_clock.mp3'),
};
