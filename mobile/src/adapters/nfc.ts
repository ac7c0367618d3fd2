import type { Unsubscribe } from './unsubscribe';

export type NfcState = 'enabled' | 'disabled' | 'unsupported';

export interface NfcReader {
  getState(): Promise<NfcState>;
  addStateListener(listener: (state: NfcState) => void): Unsubscribe;
  /** `text` is null for a tag with no readable NDEF text record. Reads are not debounced. */
  startReading(onRead: (text: string | null) => void): Promise<void>;
  stopReading(): Promise<void>;
}

/** A tag in the field. Its methods reject once the tag has left the field. */
export interface NfcTag {
  uid: string;
  /** 0 for a tag that does not support NDEF. */
  capacityBytes: number;
  isWritable: boolean;
  readText(): Promise<string | null>;
  writeText(text: string): Promise<void>;
  /** Resolves to false if the tag cannot be made read-only. */
  makeReadOnly(): Promise<boolean>;
}

export interface NfcWriter {
  /** Resolves when a tag enters the field, or to null if `closeConnection` is called first. */
  waitForTag(): Promise<NfcTag | null>;
  closeConnection(): Promise<void>;
}
