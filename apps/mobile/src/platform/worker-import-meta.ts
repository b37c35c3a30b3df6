// Metro rewrites `import.meta.url` to this global, which Expo sets on the main thread only.
Object.assign(globalThis, { __ExpoImportMetaRegistry: { url: self.location.href } });
