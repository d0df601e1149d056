// three calls process.emitWarning when fiber's native build loads it, and React Native has no such function.
process.emitWarning ??= () => undefined;
