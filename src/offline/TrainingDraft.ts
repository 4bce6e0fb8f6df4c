import type { DeviceServices } from '../services/deviceServices';
import type { TrainingMatch } from '../store/api/generated/training';
import type { AppDispatch } from '../store/createStore';
import { enqueueWrite } from './enqueueWrite';
import { StoredValue } from './StoredValue';

const DRAFT_FORMAT_VERSION = 1;

/**
 * The upload of the training match in progress. It is kept on the phone so
 * that the decisions of a match survive when the system kills the app.
 */
export class TrainingDraft {
  private readonly storedValue: StoredValue;

  constructor(
    services: DeviceServices,
    userId: string,
    private readonly dispatch: AppDispatch,
  ) {
    this.storedValue = new StoredValue(services, `trainingDraft:${userId}`);
  }

  save(trainingMatch: TrainingMatch): Promise<void> {
    return this.storedValue.write(
      JSON.stringify({ version: DRAFT_FORMAT_VERSION, trainingMatch }),
    );
  }

  /** Moves `trainingMatch` to the write queue, unless it has no decision. */
  submit(trainingMatch: TrainingMatch): Promise<void> {
    if (trainingMatch.decisions.length > 0) {
      this.dispatch(
        enqueueWrite('training', {
          kind: 'uploadTrainingMatch',
          args: { trainingMatch },
        }),
      );
    }
    return this.storedValue.write(null);
  }

  /** Submits the draft of the app's previous run, if it left one. */
  async submitStored(): Promise<void> {
    const text = await this.storedValue.read();
    if (text !== null) {
      await this.submit(JSON.parse(text).trainingMatch);
    }
  }
}
