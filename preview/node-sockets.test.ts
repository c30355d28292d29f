import { describe } from "@jest/globals";

import { castContract } from "@/lib/cast/testing/contract";

import { listenOnNode } from "./node-sockets";

describe("a cast on Node's sockets", () => castContract(listenOnNode));
