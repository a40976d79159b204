import type { ReactElement } from "react";
import { AppText } from "../../components/common/AppText";
import { Card } from "../../components/common/Card";
import { Entrance } from "../../components/common/Entrance";
import { Column, Row } from "../../components/common/Flex";
import type { IconName } from "../../components/common/Icon";
import { IconTile } from "../../components/common/IconTile";
import { Screen } from "../../components/common/Screen";
import { BackHeader } from "../../navigation/BackHeader";
import type { Tone } from "../../theme/colors";

const PRIVACY_FACTS: { icon: IconName; tone: Tone; title: string; text: string }[] = [
  {
    icon: "phone-portrait",
    tone: "violet",
    title: "It stays on this phone",
    text: "Names, pictures and money records are kept here. There is no account, no server, no advertising and no tracking.",
  },
  {
    icon: "link",
    tone: "blue",
    title: "Only wish links go online",
    text: "When someone adds a wish from a link, Oinkpot loads that page and its picture. The shop sees a visit from your internet address, and nothing about your family.",
  },
  {
    icon: "share",
    tone: "mint",
    title: "Files leave only when you share them",
    text: "Backups and statements go where you send them. They hold no PIN, but anyone who has the file can read it.",
  },
  {
    icon: "swap-horizontal",
    tone: "gold",
    title: "Moving to a new phone",
    text: "An iPhone's own backup may include Oinkpot's records. A new Android phone starts empty, so save a backup first.",
  },
];

export function PrivacyScreen(): ReactElement {
  return (
    <Screen header={<BackHeader title="Privacy" />}>
      {PRIVACY_FACTS.map(({ icon, tone, title, text }, index) => (
        <Entrance key={title} index={index}>
          <Card>
            <Row>
              <IconTile icon={icon} tone={tone} />
              <Column isFilling>
                <AppText role="heading" variant="subheading">
                  {title}
                </AppText>
              </Column>
            </Row>
            <AppText color="muted">{text}</AppText>
          </Card>
        </Entrance>
      ))}
    </Screen>
  );
}
