export type OperatorServices = object;
