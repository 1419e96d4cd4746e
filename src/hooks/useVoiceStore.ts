import { useStore } from 'zustand';
import { useAppStores } from './useAppStores';
import type { VoiceState } from '../store/voice/voiceStore';

export function useVoiceStore<Value>(selectValue: (state: VoiceState) => Value): Value {
  return useStore(useAppStores().voiceStore, selectValue);
}
