export interface CrashReports {
  identify: (memberId: string | null) => void;
  record: (error: Error) => void;
}
