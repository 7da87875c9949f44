export type LinkParams = Record<string, string | undefined>;

/** A piece of state that is kept in the address. */
export interface LinkPart {
  /** Every parameter that it owns, `undefined` where the state is the default. */
  params: LinkParams;
  /** Takes on the state that a link asks for, and gives the names of the parameters that it could not use. */
  apply: (params: LinkParams) => string[];
}

export const paramsOf = (parts: readonly LinkPart[]): LinkParams =>
  Object.assign({}, ...parts.map((part) => part.params));
