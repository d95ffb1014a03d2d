import { SMALL_DATA_SET, startTestServers } from "./testServers";

export default function setUpServers() {
  return startTestServers(SMALL_DATA_SET);
}
