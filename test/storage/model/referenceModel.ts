export interface ModelProject {
  clientId: number;
  amountMinor: number;
  dueDate: string | null;
  invoicedOn: string | null;
  payments: { id: string; amountMinor: number; receivedOn: string }[];
}

export interface ModelState {
  projects: Record<string, ModelProject>;
  /** Indexed by client id. A client exists while a project refers to it. */
  clients: { name: string; mergedIntoId?: number }[];
  paymentTermDays: number;
}

export function createModelState(): ModelState {
  return { projects: {}, clients: [], paymentTermDays: 30 };
}

export function cloneState(state: ModelState): ModelState {
  return JSON.parse(JSON.stringify(state));
}

export function listExistingClientIds(state: ModelState) {
  return [...new Set(Object.values(state.projects).map(({ clientId }) => clientId))];
}

export function findClientId(state: ModelState, name: string) {
  return listExistingClientIds(state).find(
    (id) => state.clients[id].name.toLowerCase() === name.toLowerCase(),
  );
}

/** Returns the client that a deleted project joins on Undo. */
export function resolveClientId(state: ModelState, clientId: number): number {
  if (listExistingClientIds(state).includes(clientId)) return clientId;
  const { name, mergedIntoId } = state.clients[clientId];
  return mergedIntoId === undefined
    ? (findClientId(state, name) ?? clientId)
    : resolveClientId(state, mergedIntoId);
}

export function sumField<Item>(items: Item[], getValue: (item: Item) => number) {
  let sum = 0;
  for (const item of items) sum += getValue(item);
  return sum;
}

export function getModelBalance(project: ModelProject) {
  return project.amountMinor - sumField(project.payments, (payment) => payment.amountMinor);
}

export function isModelUnpaid(project: ModelProject) {
  return (
    project.invoicedOn !== null && (project.payments.length === 0 || getModelBalance(project) > 0)
  );
}
