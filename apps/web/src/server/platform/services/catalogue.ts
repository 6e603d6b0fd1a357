/** Decides where the server may go when a reader or a catalogue names the address. */
export interface AddressRule {
  resolve(hostname: string): Promise<string[]>;
  allows(address: string, port: number): boolean;
}

export interface CatalogueServices {
  /** The system's resolver and public addresses, unless given. */
  addressRule?: AddressRule;
}
