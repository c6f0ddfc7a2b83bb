/** In running order. Each is `async function seedName({ api, accounts })`, one per feature. */
export const SEEDS = [];
