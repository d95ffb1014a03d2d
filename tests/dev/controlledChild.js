// Sends its PID to the loopback port in its argument, and exits with the code that it receives.
import { connect } from "node:net";

const socket = connect(Number(process.argv[2]), "127.0.0.1");
socket.write(String(process.pid));
socket.on("data", (exitCode) => process.exit(Number(exitCode)));
