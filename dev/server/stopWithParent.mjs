// A launcher that is killed outright must not leave its server holding the port.
process.on('disconnect', () => process.kill(process.pid));
