/** Every error code of the API, with its HTTP status. The app maps each code to the user's words. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  sign_in_code_incorrect: 400,
  sign_in_code_expired: 400,
  sign_in_attempts_exceeded: 400,
  apple_token_invalid: 400,
  unauthorized: 401,
  pro_required_money_pact: 402,
  pro_required_members: 402,
  pro_required_round_length: 402,
  pro_required_species: 402,
  pro_required_next_round: 402,
  pro_required_reports: 402,
  onboarding_required: 403,
  owner_required: 403,
  usage_stats_off: 403,
  not_found: 404,
  invite_not_found: 404,
  request_not_found: 404,
  member_not_found: 404,
  referral_not_found: 404,
  id_conflict: 409,
  pact_full: 409,
  pact_ended: 409,
  not_enough_members: 409,
  round_in_progress: 409,
  already_checked_in: 409,
  already_challenged: 409,
  already_voted: 409,
  vote_closed: 409,
  round_not_ended: 409,
  meal_slots_full: 409,
  meal_slot_exists: 409,
  pact_not_ended: 409,
  owner_cannot_leave: 409,
  owned_pacts_open: 409,
  chat_already_answered: 409,
  already_referred: 409,
  receipt_in_use: 409,
  check_in_undone: 409,
  undo_challenged: 409,
  day_off_checked_in: 409,
  day_off_pending: 409,
  payload_too_large: 413,
  photo_too_large: 413,
  check_in_not_due: 422,
  check_in_too_early: 422,
  check_in_too_late: 422,
  check_in_in_future: 422,
  check_in_source_not_allowed: 422,
  manual_arrival_not_allowed: 422,
  workout_too_short: 422,
  cheer_not_allowed: 422,
  photo_invalid: 422,
  photo_not_allowed: 422,
  photo_not_uploaded: 422,
  help_not_allowed: 422,
  help_reply_not_allowed: 422,
  challenge_not_allowed: 422,
  challenge_too_late: 422,
  vote_not_allowed: 422,
  day_off_not_due: 422,
  day_off_too_late: 422,
  undo_too_late: 422,
  nudge_not_allowed: 422,
  nudge_not_due: 422,
  treat_not_allowed: 422,
  meal_slot_in_past: 422,
  meal_slot_too_far: 422,
  decoration_not_owned: 422,
  referral_own_code: 422,
  referral_too_late: 422,
  receipt_invalid: 422,
  receipt_expired: 422,
  rate_limited: 429,
  internal_error: 500,
  purchases_unavailable: 501,
  database_unavailable: 503,
  mail_unavailable: 503,
  apple_unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;

interface ApiErrorOptions extends ErrorOptions {
  /** Dotted path of the request field that caused the error. */
  field?: string;
  retryAfterSeconds?: number;
}

/** An expected failure. Its code, message and field are sent to the client. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly field: string | undefined;
  readonly retryAfterSeconds: number | undefined;

  constructor(code: ErrorCode, message: string, options: ApiErrorOptions = {}) {
    super(message, options);
    this.code = code;
    this.field = options.field;
    this.retryAfterSeconds = options.retryAfterSeconds;
  }
}

export function createFieldError(field: string, reason: string): ApiError {
  return new ApiError('invalid_request', `${field}: ${reason}`, { field });
}

/** For a client-generated id that belongs to another user's row. */
export function createIdConflictError(): ApiError {
  return new ApiError('id_conflict', 'id: is already in use', { field: 'id' });
}
