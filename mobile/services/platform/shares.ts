import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';

/**
 * The texts and links that the share sheet has sent. They are taken raw, since expo-sharing resolves a
 * link by fetching it.
 */
export function readShares(): string[] {
  const shares = getSharedPayloads();
  return ['text', 'url'].flatMap((type) =>
    shares.filter(({ shareType }) => shareType === type).map(({ value }) => value),
  );
}

/** The system keeps a share until it is told that the app has it. */
export const forgetShares = clearSharedPayloads;
