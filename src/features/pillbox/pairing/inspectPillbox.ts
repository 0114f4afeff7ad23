import type {Clock} from '../../../shared/clock';
import type {PillboxInfo, PillboxLink} from '../PillboxLink';
import {measureStatus, type MeasuredStatus} from '../sync/measureStatus';

export type InspectedPillbox = {
  bleId: string;
  info: PillboxInfo;
  status: MeasuredStatus;
};

/**
 * Bonds with a box, reads it and disconnects. The first sync sets the clock: doing so
 * here would end an era whose offset is lost if the user abandons the pairing.
 */
export const inspectPillbox = async (
  link: PillboxLink,
  clock: Clock,
  bleId: string,
  signal: AbortSignal,
): Promise<InspectedPillbox> => {
  try {
    await link.connect(bleId, {mode: 'direct', signal});
    const info = await link.readInfo();
    return {bleId, info, status: await measureStatus(link, clock)};
  } finally {
    await link.disconnect();
  }
};
