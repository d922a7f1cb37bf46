import { uniq } from "es-toolkit";
import { useState, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { fireCourseCommand } from "@/core/kitchen/commands/fire-course.command";
import type { Tab } from "@/core/orders/models/tab.model";
import { isLineHeld, isLineReady, needsManagerReview } from "@/core/orders/rules/line-progress";
import { UnsentDishesNotice } from "@/presentation/pos/components/unsent-dishes-notice";
import { QueryFallback } from "@/presentation/shared/components/query-fallback";
import { useEnqueueCommand } from "@/presentation/sync/hooks/use-enqueue-command";
import { useIsOnline } from "@/presentation/sync/hooks/use-is-online";
import { AppText } from "@/presentation/theme/components/app-text";
import { Button } from "@/presentation/theme/components/button";
import { EmptyState } from "@/presentation/theme/components/empty-state";
import { ListGroup } from "@/presentation/theme/components/list-row";
import { tw } from "@/presentation/theme/lib/tw";
import { useTabLines } from "../hooks/use-tab-lines";
import { LineActionsSheet } from "./line-actions-sheet";
import { QueuedTicketsNotice } from "./queued-tickets-notice";
import { ReviewNotice } from "./review-notice";
import { ServeReadyBar } from "./serve-ready-bar";
import { TabLineRow } from "./tab-line-row";

export function TabLines({ tab }: { tab: Tab }): ReactElement {
  const { t } = useTranslation(["orders", "common"]);
  const { documents: lines, pendingIds, status } = useTabLines(tab.id);
  const isOnline = useIsOnline();
  const fireCourse = useEnqueueCommand(fireCourseCommand);
  const [selectedLineId, setSelectedLineId] = useState<string | null>(null);
  const selectedLine = lines.find(({ id }) => id === selectedLineId);
  const readyLines = lines.filter(isLineReady);
  const courses = uniq(lines.map(({ course }) => course));
  const hasCourses = courses.some((course) => course > 1);

  const renderCourse = (course: number): ReactElement => {
    const courseLines = lines.filter((line) => line.course === course);
    const heldLine = courseLines.find(isLineHeld);
    return (
      <View key={course} style={tw`gap-2`}>
        {hasCourses && (
          <View style={tw`flex-row flex-wrap items-center justify-between gap-2 pl-1`}>
            <AppText weight="medium" color="muted" role="heading">
              {t("common:course", { course })}
            </AppText>
            {heldLine && (
              <Button
                variant="outline"
                icon="flame-outline"
                label={t("lines.fireCourse", { course })}
                onPress={() => fireCourse({ lineId: heldLine.id })}
              />
            )}
          </View>
        )}
        <ListGroup>
          {courseLines.map((line) => (
            <TabLineRow
              key={line.id}
              line={line}
              isPending={pendingIds.has(line.id)}
              onOpenActions={setSelectedLineId}
            />
          ))}
        </ListGroup>
      </View>
    );
  };

  return (
    <View style={tw`gap-4`}>
      {needsManagerReview(tab, lines) && <ReviewNotice tab={tab} />}
      {tab.state === "open" && <UnsentDishesNotice tab={tab} />}
      {!isOnline && <QueuedTicketsNotice lines={lines} />}
      {readyLines.length > 0 && <ServeReadyBar readyLines={readyLines} />}
      {courses.map(renderCourse)}
      {tab.lineCount === 0 && (
        <EmptyState icon="receipt-outline" title={t("lines.emptyTitle")} message={t("lines.emptyMessage")} />
      )}
      {status !== "ready" && lines.length < tab.lineCount && <QueryFallback status={status} rowCount={2} />}
      {selectedLine && (
        <LineActionsSheet tab={tab} line={selectedLine} onClose={() => setSelectedLineId(null)} />
      )}
    </View>
  );
}
