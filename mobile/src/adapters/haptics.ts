export type HapticFeedback = 'lock' | 'unlock' | 'rejection';

export interface Haptics {
  playFeedback(feedback: HapticFeedback): Promise<void>;
}
