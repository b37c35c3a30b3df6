// Stands in for both generated files: the pack's asset and its description.
export default { builtAt: '2000-01-01T00:00:00.000Z', sample: true };
