import { consoleTransport, logger as logs } from "react-native-logs";

/** Never log coordinates or tile keys: they reveal the user's dive sites. */
export const logger = logs.createLogger({ severity: "info", transport: consoleTransport });
