import * as fc from 'fast-check';

import type { TestApp } from '../createTestApp';
import { LogbookModel } from './logbookModel';
import { choicesArbitrary, type ActionSet, type Choices, type PreparedAction } from './userActions';

export interface Step extends Choices {
  /** A key of the action set, or `undo`. */
  actionName: string;
}

/** An action that is named more than once is that much more likely. */
export function createStepArbitrary(actionNames: string[]): fc.Arbitrary<Step> {
  return fc
    .tuple(fc.noBias(fc.constantFrom(...actionNames)), choicesArbitrary)
    .map(([actionName, choices]) => ({ actionName, ...choices }));
}

/** Runs steps on an app and on a model of it. */
export class SimulatedUser {
  model = new LogbookModel();
  /** The model before each command, by the undo steps of that command. */
  private readonly earlierModels = new WeakMap<object, LogbookModel>();

  constructor(
    private readonly app: TestApp,
    private readonly actions: ActionSet,
  ) {}

  /** `beforeAction` is called after the reads that choose the target of the action. */
  async runStep(step: Step, beforeAction?: () => void): Promise<void> {
    const action =
      step.actionName === 'undo'
        ? this.prepareUndo()
        : this.actions[step.actionName](this.app, step);
    const earlierModel = this.model.clone();
    beforeAction?.();
    await action?.(this.model);

    const undoSteps = this.app.state.toast?.undoSteps;
    if (undoSteps && !this.earlierModels.has(undoSteps)) {
      this.earlierModels.set(undoSteps, earlierModel);
    }
    await this.app.waitUntilIdle();
  }

  private prepareUndo(): PreparedAction | undefined {
    const undoSteps = this.app.state.toast?.undoSteps;
    if (!undoSteps) return undefined;
    return () => {
      this.app.actions.undo();
      if (this.app.state.toast === null) this.model = this.earlierModels.get(undoSteps);
    };
  }
}
