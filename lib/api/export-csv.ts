import { getDeviceServices } from '../device/services';

const BYTE_ORDER_MARK = '\uFEFF';

/** Opens the share sheet with a CSV reply. Excel needs the BOM, which decoding the reply drops. */
export function shareCsvReply(fileName: string, csv: string): Promise<void> {
  const content = BYTE_ORDER_MARK + csv.replace(/^\uFEFF/, '');
  return getDeviceServices().sharing.shareCsv(fileName, content);
}
