/** The URL of `server/`. Other modules cannot use their own `import.meta.url`, because `start.sh` bundles them. */
export const serverDirectory = new URL('./', import.meta.url);
