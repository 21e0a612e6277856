import { generateFakeUuid } from "@/dev/fakes/common/device";
import type { BusinessSummary, Reputation, SpamCategory } from "@/lib/api/types";
import { calculateSpamScore, findTopCategory } from "@/server/src/reputation/score";

import { addAuthRoutes } from "./fake-auth";
import { createFakeServer } from "./fake-server";

interface FakeReport {
  reporterId: string;
  number: string;
  category: SpamCategory;
}

/** The API in memory, for screen tests. Every report counts as made today. `setHandler` adds other routes. */
export function createFakeApi() {
  const server = createFakeServer();
  const auth = addAuthRoutes(server);
  const businessesByNumber = new Map<string, BusinessSummary>();
  const reportsByKey = new Map<string, FakeReport>();

  function getReputation(number: string): Reputation {
    const reports = [...reportsByKey.values()].filter((report) => report.number === number);
    const categoryCounts = { scam: 0, ads: 0, loan: 0, survey: 0, other: 0 };
    for (const { category } of reports) categoryCounts[category] += 1;
    return {
      number,
      score: calculateSpamScore({ reportCount: reports.length, recentReporterCount: reports.length }),
      reportCount: reports.length,
      topCategory: findTopCategory(categoryCounts),
      categoryCounts,
      updatedAt: reports.length > 0 ? new Date().toISOString() : null,
      business: businessesByNumber.get(number) ?? null,
    };
  }

  function saveReport(report: FakeReport): void {
    reportsByKey.set(`${report.reporterId} ${report.number}`, report);
    const { business, ...data } = getReputation(report.number);
    for (const socket of server.listOpenSockets()) {
      if (socket.isSubscribedTo(report.number)) socket.receiveEvent({ type: "reputation.updated", data });
    }
  }

  server.setHandler("GET /reputation/{number}", ({ params }) => getReputation(params.number ?? ""));
  server.setHandler("GET /reputation/top", () => {
    const numbers = new Set([...reportsByKey.values()].map((report) => report.number));
    const items = [...numbers].map(getReputation);
    return {
      items: items.map(({ number, score, reportCount, topCategory }) => ({
        number,
        score,
        reportCount,
        topCategory,
      })),
    };
  });
  server.setHandler(
    "POST /reports",
    auth.requireUser<Omit<FakeReport, "reporterId">>((user, { body }) => {
      saveReport({ reporterId: user.id, number: body.number, category: body.category });
      return { reputation: getReputation(body.number) };
    }),
  );
  server.setHandler(
    "GET /reports",
    auth.requireUser(() => ({ items: [], nextCursor: null })),
  );
  server.setHandler(
    "DELETE /reports/{number}",
    auth.requireUser((user, { params }) => void reportsByKey.delete(`${user.id} ${params.number}`)),
  );
  server.setHandler(
    "POST /disputes",
    auth.requireUser(() => undefined),
  );

  return {
    ...server,
    ...auth,
    businessesByNumber,
    getReputation,
    /** Adds one report from each of `reporterCount` other users. */
    addReports(number: string, category: SpamCategory, reporterCount: number): void {
      for (let index = 0; index < reporterCount; index += 1)
        saveReport({ reporterId: generateFakeUuid(), number, category });
    },
  };
}
