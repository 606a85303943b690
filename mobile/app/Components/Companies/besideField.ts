import { Refusal } from '@planner/core/refusals/refusal';

/** Makes a form show any refusal beside one field, where it stays while the user fixes it. */
export const besideField =
  (field: string) =>
  (fault: unknown): never => {
    throw fault instanceof Refusal ? new Refusal(fault.code, { ...fault.params, field }) : fault;
  };
