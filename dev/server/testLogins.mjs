// Every device pairs as RESPONDER. TEAMMATE acts on alerts from another client.
export const RESPONDER = { userId: 'dev-responder', userName: 'Dev Responder' };
export const TEAMMATE = { userId: 'dev-teammate', userName: 'Dev Teammate' };
