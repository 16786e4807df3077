export interface ArtworkPalette {
  skyTop: string;
  skyBottom: string;
  litFace: string;
  shadedFace: string;
  /** From the farthest ridge to the nearest. */
  ridges: readonly [string, string, string];
}

export const artworkPalettes = {
  dawn: {
    skyTop: '#2F4F6C',
    skyBottom: '#EDB48C',
    litFace: '#FCE6D4',
    shadedFace: '#8496B3',
    ridges: ['#5C7592', '#35506A', '#1B3140'],
  },
  day: {
    skyTop: '#5FA3C6',
    skyBottom: '#D9EBF0',
    litFace: '#FFFFFF',
    shadedFace: '#A6BED5',
    ridges: ['#6E98AC', '#44727F', '#254B50'],
  },
  dusk: {
    skyTop: '#3A3563',
    skyBottom: '#E58B74',
    litFace: '#FACDB4',
    shadedFace: '#7E6F99',
    ridges: ['#5C527E', '#3C3860', '#22213A'],
  },
  twilight: {
    skyTop: '#15294A',
    skyBottom: '#7FA9C4',
    litFace: '#EAF1FA',
    shadedFace: '#6C86AE',
    ridges: ['#46618A', '#2B4266', '#16253F'],
  },
  meadow: {
    skyTop: '#5C9FC2',
    skyBottom: '#E9F0DC',
    litFace: '#B9CF94',
    shadedFace: '#6C9678',
    ridges: ['#557F66', '#386350', '#1F4035'],
  },
  forest: {
    skyTop: '#4A7790',
    skyBottom: '#F6D9A4',
    litFace: '#CBCB88',
    shadedFace: '#6A8A6C',
    ridges: ['#4F7360', '#335547', '#1B352E'],
  },
} as const satisfies Record<string, ArtworkPalette>;

export type ArtworkPaletteName = keyof typeof artworkPalettes;

/** Color of the gradient under text that sits on artwork. */
export const artworkScrimColor = '#0A141B';
