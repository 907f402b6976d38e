import type { Day } from '../common/days';
import { IsHourMeter } from '../machines';
import { IsDay, IsFlag } from '../models';

/** The reading that may go with a check-out, a return or a completed work order. */
export class MeterRequest {
  @IsHourMeter({ optional: true })
  hourMeter?: number;

  @IsDay({ optional: true })
  readOn?: Day;

  @IsFlag({ optional: true })
  confirmMeter?: boolean;

  @IsFlag({ optional: true })
  meterReplaced?: boolean;
}
