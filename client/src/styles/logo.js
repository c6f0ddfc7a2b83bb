export const LOGO_SIZE = 100;

/** A map folded in three under a pin. `color` names a token that both themes share. */
export const LOGO_PATHS = [
  { color: 'onHeader', d: 'M8 43q0-3 3-4l25-9v52l-24 8.6q-4 1.4-4-3z' },
  { color: 'logoFold', d: 'M36 30l28 10v52l-28-10z' },
  { color: 'onHeader', d: 'M64 40l24-8.6q4-1.4 4 3V79q0 3-3 4l-25 9z' },
  {
    color: 'accent',
    d: 'M50 7a20 20 0 0 1 20 20c0 13-13 27-20 36-7-9-20-23-20-36A20 20 0 0 1 50 7z',
  },
  { color: 'onAccent', d: 'M50 19.5a7.5 7.5 0 1 1 0 15 7.5 7.5 0 0 1 0-15z' },
];
