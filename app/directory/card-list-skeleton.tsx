import { Skeleton, SkeletonBlock } from "@/components/ui/skeleton";

/** The loading state of a list of edits, queue items or decisions. */
export function CardListSkeleton() {
  return (
    <Skeleton>
      {[0, 1, 2].map((index) => (
        <SkeletonBlock key={index} className="mx-4 mb-3 h-44 rounded-2xl" />
      ))}
    </Skeleton>
  );
}
