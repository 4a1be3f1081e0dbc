const STARTER_SEALS = ['🐾', '💪', '🔥', '☀️', '🌱', '⭐'];

export function useAvailableSeals(): readonly string[] {
  return STARTER_SEALS;
}
