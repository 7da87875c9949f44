declare module 'mapshaper' {
  const mapshaper: {
    /** Runs a command line on files held in memory, and gives the files that it writes, by name. */
    applyCommands(commands: string, files: Record<string, unknown>): Promise<Record<string, string | Buffer>>;
  };
  export default mapshaper;
}
