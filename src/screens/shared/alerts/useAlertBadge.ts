export interface AlertBadge {
  text: string;
  spokenLabel: string;
  fill: string;
  ink: string;
}

export function useAlertBadge(): AlertBadge | null {
  return null;
}
