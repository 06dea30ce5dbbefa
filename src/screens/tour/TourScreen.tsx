import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import {
  type NativeScrollEvent,
  type NativeSyntheticEvent,
  ScrollView,
  View,
} from "react-native";

import { Button } from "../../components/buttons/Button";
import { Screen } from "../../components/layout/Screen";
import { AppText } from "../../components/typography/AppText";
import { useContentWidth } from "../../hooks/useContentWidth";
import { useLeaveGuard } from "../../hooks/useLeaveGuard";
import { useReducedMotion } from "../../hooks/useReducedMotion";
import { PageDots } from "./PageDots";
import { TOUR_TOPICS, TourIllustration } from "./TourIllustration";

export function TourScreen() {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const leaveScreen = useLeaveGuard(false);
  const pageWidth = useContentWidth();
  const pagerRef = useRef<ScrollView>(null);
  const [pageIndex, setPageIndex] = useState(0);
  const isLastPage = pageIndex === TOUR_TOPICS.length - 1;

  function scrollToPage(index: number, animated: boolean) {
    pagerRef.current?.scrollTo({ x: index * pageWidth, animated });
  }

  function handleScroll({
    nativeEvent,
  }: NativeSyntheticEvent<NativeScrollEvent>) {
    setPageIndex(Math.round(nativeEvent.contentOffset.x / pageWidth));
  }

  const footer = (
    <>
      <PageDots pageCount={TOUR_TOPICS.length} pageIndex={pageIndex} />
      <Button
        variant="primary"
        label={t(isLastPage ? "tour.finish" : "tour.next")}
        onPress={() =>
          isLastPage
            ? leaveScreen()
            : scrollToPage(pageIndex + 1, !isMotionReduced)
        }
      />
    </>
  );

  return (
    <Screen title={t("tour.title")} footer={footer}>
      <ScrollView
        ref={pagerRef}
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={16}
        onScroll={handleScroll}
        // Keeps the page in view after a rotation.
        onContentSizeChange={() => scrollToPage(pageIndex, false)}
      >
        {TOUR_TOPICS.map((topic, index) => (
          <ScrollView
            key={topic}
            aria-hidden={index !== pageIndex}
            tabIndex={index === pageIndex ? 0 : -1}
            style={{ width: pageWidth }}
            contentContainerClassName="grow items-center justify-center p-6"
          >
            <View className="w-full max-w-dialog items-center gap-3">
              <TourIllustration topic={topic} />
              <AppText
                role="heading"
                variant="title"
                align="center"
                className="mt-3"
              >
                {t(`tour.${topic}.title`)}
              </AppText>
              <AppText color="muted" align="center">
                {t(`tour.${topic}.text`)}
              </AppText>
            </View>
          </ScrollView>
        ))}
      </ScrollView>
    </Screen>
  );
}
