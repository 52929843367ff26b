import { createContext, type ComponentType } from 'react';
import type { Services } from '@/services/create-services';

export interface ConfirmationRequest {
  title: string;
  message?: string;
  /** The label of the destructive button. */
  confirmLabel: string;
  cancelLabel?: string;
}

/** The input displays Eastern time, whatever the zone of the phone. */
export interface DateTimeInputProps {
  /** The part of `time` that the input changes. */
  mode: 'date' | 'time';
  time: number;
  minTime?: number;
  maxTime?: number;
  accessibilityLabel: string;
  onChange: (time: number) => void;
}

/** Everything that an entry point passes to the app. */
export interface AppDependencies extends Services {
  /** Resolves to whether the rider confirmed a destructive action. */
  confirmAction: (request: ConfirmationRequest) => Promise<boolean>;
  openSystemSettings: () => Promise<void>;
  DateTimeInput: ComponentType<DateTimeInputProps>;
}

export const DependenciesContext = createContext<AppDependencies | null>(null);
