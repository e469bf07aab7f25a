import { createStore } from 'zustand/vanilla';

import type { Clock } from '@/services/clock/clock';
import type { TagContent } from '@/services/nfc/nfcReader';

import {
  applyCommand,
  formatStatusRecord,
  type ModuleCommand,
  type ModuleStatus,
  parseCommand,
} from './moduleFirmware';
import type { SimulatedTag } from './simulatedTag';

const DEFAULT_ACKNOWLEDGE_DELAY_MS = 300;

/** When the module processes what was written to it. */
export type AcknowledgeMode = 'after_delay' | 'after_leaving_field' | 'never';

export interface TruckModuleState {
  status: ModuleStatus;
  acknowledgeMode: AcknowledgeMode;
  /** Content that replaces the status record until the module has processed it. */
  pendingContent: TagContent | null;
  /** Every well-formed command written to the module, expired ones included. */
  receivedCommands: ModuleCommand[];
}

interface TruckModuleOptions {
  moduleId: string;
  clock: Clock;
  /** With 0 the module acknowledges during the write, and uses no timer. */
  acknowledgeDelayMs?: number;
}

export class SimulatedTruckModule implements SimulatedTag {
  readonly store = createStore<TruckModuleState>(() => ({
    status: 'locked',
    acknowledgeMode: 'after_delay',
    pendingContent: null,
    receivedCommands: [],
  }));
  private acknowledgeTimer?: ReturnType<typeof setTimeout>;

  constructor(private readonly options: TruckModuleOptions) {}

  get status(): ModuleStatus {
    return this.store.getState().status;
  }

  get receivedCommands(): ModuleCommand[] {
    return this.store.getState().receivedCommands;
  }

  readContent(): TagContent {
    const { pendingContent, status } = this.store.getState();
    const { moduleId } = this.options;
    return pendingContent ?? { kind: 'text', text: formatStatusRecord({ moduleId, status }) };
  }

  writeContent(content: TagContent): void {
    const command = parseContent(content);
    this.store.setState({
      pendingContent: content,
      receivedCommands: command ? [...this.receivedCommands, command] : this.receivedCommands,
    });
    this.scheduleAcknowledgement();
  }

  leaveField(): void {
    if (this.store.getState().acknowledgeMode === 'after_leaving_field') {
      this.processPendingContent();
    }
  }

  setAcknowledgeMode(acknowledgeMode: AcknowledgeMode): void {
    this.restoreState({ ...this.store.getState(), acknowledgeMode });
  }

  /** Also resumes a pending acknowledgement. */
  restoreState(state: TruckModuleState): void {
    this.store.setState(state);
    this.scheduleAcknowledgement();
  }

  /** Sets the status without a recorded command, as another phone would. */
  setStatus(status: ModuleStatus): void {
    clearTimeout(this.acknowledgeTimer);
    this.store.setState({ status, pendingContent: null });
  }

  turnKeyOff(): void {
    this.setStatus('locked');
  }

  private scheduleAcknowledgement(): void {
    clearTimeout(this.acknowledgeTimer);
    const { acknowledgeMode, pendingContent } = this.store.getState();
    if (acknowledgeMode !== 'after_delay' || !pendingContent) return;

    const { acknowledgeDelayMs = DEFAULT_ACKNOWLEDGE_DELAY_MS } = this.options;
    if (acknowledgeDelayMs === 0) this.processPendingContent();
    else this.acknowledgeTimer = setTimeout(() => this.processPendingContent(), acknowledgeDelayMs);
  }

  private processPendingContent(): void {
    const command = parseContent(this.store.getState().pendingContent);
    this.setStatus(applyCommand(this.status, command, this.options.clock.getTime()));
  }
}

function parseContent(content: TagContent | null): ModuleCommand | null {
  return content?.kind === 'text' ? parseCommand(content.text) : null;
}
