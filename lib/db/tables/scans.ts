export type DeliveryRow = { id: string; requestId: string; noteNumber: string; receivedAtMs: number };

/** Either a profile with a length, or the plate at `plateIndex` of the order. */
export type DeliveryLineRow = {
  id: string;
  deliveryId: string;
  position: number;
  profileId: string | null;
  lengthMm: number | null;
  plateIndex: number | null;
  gradeText: string;
  quantity: number;
  scannedName: string;
  isUncertain: 0 | 1;
};

export type ScanJobRow = {
  id: string;
  serverJobId: string;
  kind: 'drawing' | 'delivery';
  targetId: string;
  imagePath: string;
  status: 'queued' | 'processing' | 'done' | 'failed';
  failure: string | null;
  linesJson: string;
  mayBeCounted: 0 | 1;
  refundsLeftAtSend: number;
  createdAtMs: number;
};

export type ScanTables = {
  delivery: DeliveryRow;
  deliveryLine: DeliveryLineRow;
  scanJob: ScanJobRow;
  scanRefundClaim: { serverJobId: string };
  scanState: { id: 1; consentedAtMs: number; refundsLeft: number };
};
