export interface ReplayScene {
  mode: '2d' | '3d';
}

export interface Playback {
  isPlaying: boolean;
}
