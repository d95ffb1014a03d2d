import { expose } from "comlink";
import { tileJobs } from "./tileJobs";

expose(tileJobs);
