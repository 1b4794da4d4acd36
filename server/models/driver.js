import Database from 'better-sqlite3';

/** The driver's native part comes from an install script, which npm 12 runs only if allowed to. */
export const requireDriver = () => {
  try {
    new Database(':memory:').close();
  } catch (cause) {
    const advice = [
      'The SQLite driver was not built for this version of Node. Where you installed this program, run:',
      '  npm pkg set allowScripts.better-sqlite3=true --json',
      '  npm rebuild better-sqlite3',
    ];
    throw new Error(advice.join('\n'), { cause });
  }
};
